export function getAudioPath(clipPath: string): string {
  return `audio/${clipPath}`;
}

/** Maps "noto:rabbit" to "images/noto/rabbit.webp" and "rake.svg" to "images/rake.webp". */
export function getImagePath(picture: string): string {
  return `images/${picture.replace(':', '/').replace(/\.svg$/, '')}.webp`;
}
