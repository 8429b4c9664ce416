// Prints the text of each page of the PDF on stdin as JSON. Jest cannot load the ES module unpdf.
import { buffer } from 'node:stream/consumers';

import { extractText } from 'unpdf';

const { text } = await extractText(new Uint8Array(await buffer(process.stdin)));
process.stdout.write(JSON.stringify(text));
