<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Fivefinch preview</title>
    <link rel="icon" href="data:," />
    <script>
      if (innerWidth < 900) location.replace('preview.html');
    </script>
    <style>
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 48px;
        height: 100vh;
        margin: 0;
        background: light-dark(#f3f4f6, #1a1d1c);
        font: 15px/1.4 system-ui;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 32px);
        border: 1px solid #8b929e;
        border-radius: 20px;
      }
      form {
        display: grid;
        gap: 10px;
        width: 260px;
      }
      h1 {
        margin: 0;
        font-size: 20px;
      }
      p {
        margin: 0 0 10px;
      }
      select,
      button {
        padding: 10px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <iframe name="app" title="Fivefinch" src="preview.html"></iframe>
    <form action="preview.html" target="app">
      <h1>Preview</h1>
      <p>This menu is not part of the app. Each choice relaunches it.</p>
      <label for="pack-source">Pack source</label>
      <select id="pack-source" name="packSource" onchange="form.submit()">
        <option value="good">Good</option>
        <option value="slow">Slow</option>
        <option value="stalled">Stalled until the timeout</option>
        <option value="refusing">Refusing</option>
        <option value="miscounted">Miscounted</option>
      </select>
      <button name="samples" value="caseload">Load sample students</button>
      <button name="samples" value="self">Load a sample “Myself” profile</button>
      <button name="reset" value="1">Reset to first launch</button>
    </form>
  </body>
</html>
