<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Fivefinch</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #status {
        margin: auto;
        padding: 24px;
        font: 16px system-ui;
        white-space: pre-line;
      }
    </style>
    <script>
      // expo-audio drops the promise of HTMLMediaElement.play(), which rejects when a clip is
      // stopped before it starts or fails to load. The playback adapter handles both.
      addEventListener('unhandledrejection', (event) => {
        const { reason } = event;
        if (reason instanceof DOMException && /play\(\)|supported source/.test(reason.message)) {
          event.preventDefault();
          event.stopImmediatePropagation();
        }
      });
    </script>
  </head>
  <body>
    <div id="root"><p id="status">Loading the preview…</p></div>
    <script src="/dev/preview.ts.bundle?platform=web&dev=true&lazy=true"></script>
  </body>
</html>
