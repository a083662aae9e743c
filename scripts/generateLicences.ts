// Writes assets/licences.json, which the Licences screen shows, from the app's dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import appPackage from '../package.json';

const OUTPUT_FILE = 'assets/licences.json';

function readLicence(name: string): { name: string; licenceId: string; text: string } {
  const directory = path.join('node_modules', name);
  const manifestText = readFileSync(path.join(directory, 'package.json'), 'utf8');
  const { license: licenceId } = JSON.parse(manifestText) as { license: string };
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? unwrapParagraphs(readFileSync(path.join(directory, fileName), 'utf8'))
    : `Published by its authors under the ${licenceId} licence.`;
  return { name, licenceId, text };
}

/** Licence files wrap at 80 columns, which a phone would wrap a second time. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

const licences = Object.keys(appPackage.dependencies).map(readLicence);
writeFileSync(OUTPUT_FILE, `${JSON.stringify(licences, null, 1)}\n`);
console.log(`Wrote ${licences.length} licences to ${OUTPUT_FILE}`);
