import { createGpxParser, type GpxElement } from './gpxParser';
import { formatFileSize } from '../../i18n/formatQuantity';
import { t } from '../../i18n/translate';
import type { FileReader } from '../../services/files';
import { ExplainedError } from '../errors/describeError';

const MAX_FILE_BYTES = 100e6;
const CHUNK_BYTES = 32_768;
// Some exports leave "&" unescaped, and saxes would read up to the next ";" as an entity. A
// private-use character stands in for it during parsing, which also keeps CDATA sections intact.
const BARE_AMPERSAND = /&(?!#?\w{1,8};)/g;
const AMPERSAND_PLACEHOLDER = '\ue000';
const UNFINISHED_ENTITY = /&#?\w{0,8}$/;

function decodeChunk(decoder: TextDecoder, bytes: Uint8Array): string {
  try {
    return decoder.decode(bytes, { stream: true });
  } catch (cause) {
    throw new ExplainedError('The file is not valid UTF-8', t('gpxImport.errors.notUtf8'), {
      cause,
    });
  }
}

/** Streams the elements of a GPX file to `handleElements`, or throws with the reason. */
export async function readGpx(
  reader: FileReader,
  handleElements: (elements: GpxElement[], fraction: number) => Promise<void>,
): Promise<void> {
  const { sizeBytes } = reader;
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new ExplainedError(
      `sizeBytes is ${sizeBytes}, expected at most ${MAX_FILE_BYTES}`,
      t('gpxImport.errors.tooLarge', { max: formatFileSize(MAX_FILE_BYTES) }),
    );
  }
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parser = createGpxParser((text) => text.replaceAll(AMPERSAND_PLACEHOLDER, '&'));
  let remainder = '';
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
    const text = remainder + decodeChunk(decoder, reader.readAt(offset, CHUNK_BYTES));
    remainder = UNFINISHED_ENTITY.exec(text)?.[0] ?? '';
    const completeText = text.slice(0, text.length - remainder.length);
    await handleElements(
      parser.parseChunk(completeText.replace(BARE_AMPERSAND, AMPERSAND_PLACEHOLDER)),
      offset / sizeBytes,
    );
  }
  parser.finishParsing();
}
