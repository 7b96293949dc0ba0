// The app and the server are bundled, which drops the licence files that their libraries ask to travel with them.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));

const notices = Object.entries(packages)
  .filter(
    ([folder, { dev, link }]) => folder.includes('node_modules/') && !dev && !link && existsSync(folder),
  )
  .map(([folder, { version, license = 'licence not stated' }]) => {
    const texts = readdirSync(folder, { withFileTypes: true })
      .filter((entry) => entry.isFile() && /^(licen[cs]e|notice|copying)/i.test(entry.name))
      .map(({ name }) => readFileSync(`${folder}/${name}`, 'utf8').trim());
    return [`== ${folder.split('node_modules/').at(-1)} ${version} (${license})`, ...texts].join('\n\n');
  });

writeFileSync('mobile/dist/licenses.txt', `${notices.join('\n\n')}\n`);
