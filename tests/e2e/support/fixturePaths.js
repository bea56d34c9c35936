import path from 'node:path';

export function getFixturePath(relativePath) {
  return path.join(__dirname, '../../fixtures', relativePath);
}

export const PHOTO_PATH = getFixturePath('photo.jpg');
