import fs from 'node:fs';
import path from 'node:path';

/** Replaces `outputDirectory` with the files of `sourceDirectory`, passed through `transform`. */
export function copySourceFiles(sourceDirectory, outputDirectory, transform) {
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  const fileNames = fs.readdirSync(sourceDirectory).filter((name) => !name.startsWith('.'));
  for (const fileName of fileNames) {
    const source = fs.readFileSync(path.join(sourceDirectory, fileName), 'utf8');
    fs.writeFileSync(path.join(outputDirectory, fileName), transform(source));
  }
}
