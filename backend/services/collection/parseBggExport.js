import { isUtf8 } from 'node:buffer';
import { MAX_PLAYER_COUNT } from '@tablemoot/schemas/collection';
import { MAX_GAME_NAME_LENGTH } from '@tablemoot/schemas/common';
import { CsvError, parse } from 'csv-parse/sync';
import { ValidationError } from '../../errors.js';

// Wishlist rows and expansions are in the file too, so it may have more rows than a collection holds.
const MAX_ROW_COUNT = 50_000;
const MAX_QUOTED_VALUE_LENGTH = 40;
const REQUIRED_COLUMNS = ['objectname', 'own'];
const READ_COLUMNS = [...REQUIRED_COLUMNS, 'itemtype', 'minplayers', 'maxplayers'];

function createFileError(message) {
  return new ValidationError({ file: message }, 'invalid_import');
}

function createCellError({ row, lineNumber }, column, expectation) {
  const value = row[column].slice(0, MAX_QUOTED_VALUE_LENGTH);
  return createFileError(`Line ${lineNumber} has “${value}” under “${column}”. ${expectation}`);
}

/** Maps the header to lower-case names. `false` makes csv-parse drop a column, such as a price or a comment. */
function selectColumns(header) {
  const columns = header.map((name) => name.trim().toLowerCase());
  const missingColumn = REQUIRED_COLUMNS.find((name) => !columns.includes(name));
  if (missingColumn) {
    throw createFileError(`The first row has no “${missingColumn}” column. Choose BoardGameGeek’s collection export.`);
  }
  const repeatedColumn = READ_COLUMNS.find((name) => columns.indexOf(name) !== columns.lastIndexOf(name));
  if (repeatedColumn) {
    throw createFileError(`The “${repeatedColumn}” column appears twice. Remove one of them.`);
  }
  return columns.map((name) => READ_COLUMNS.includes(name) && name);
}

function parseRecords(data) {
  if (!isUtf8(data) || data.includes(0)) {
    throw createFileError('This file isn’t UTF-8 text. Save it as “CSV UTF-8”, or export it again.');
  }
  try {
    return parse(data, {
      bom: true,
      columns: selectColumns,
      // One delimiter for the whole file: unquoted names contain the others. Column names contain none.
      delimiter: data.toString().match(/[,;\t]/)?.[0],
      record_delimiter: ['\r\n', '\n', '\r'],
      trim: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      to: MAX_ROW_COUNT + 1,
      on_record: (row, { lines }) => ({ row, lineNumber: lines }),
    });
  } catch (error) {
    if (error instanceof CsvError) {
      const cause = error.code.includes('QUOTE') ? 'a misplaced quotation mark' : 'the wrong number of columns';
      throw createFileError(`Line ${error.lines} has ${cause}. Export the file again.`);
    }
    throw error;
  }
}

function parseName(record) {
  const name = record.row.objectname.replace(/\s+/g, ' ').trim();
  if (!name) {
    throw createFileError(`Line ${record.lineNumber} has no game name.`);
  }
  // U+FFFD replaces bytes that a program failed to decode. The other two are UTF-8 that it read as Windows-1252.
  if (/\uFFFD|[ÂÃ][\u0080-\u00BF]|â€/.test(name)) {
    throw createCellError(record, 'objectname', 'Its accents are garbled, so export the file again.');
  }
  if (name.length <= MAX_GAME_NAME_LENGTH) {
    return name;
  }
  // Cutting a surrogate pair would leave half a character.
  return `${name.slice(0, MAX_GAME_NAME_LENGTH - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

function parseIsOwned(record) {
  const value = record.row.own.trim();
  if (!['1', '0', ''].includes(value)) {
    throw createCellError(record, 'own', 'It should be 1 or 0.');
  }
  return value === '1';
}

/** BoardGameGeek writes 0 for an unknown count. */
function parsePlayerCount(record, column) {
  const playerCount = Number(record.row[column] ?? 0);
  if (!Number.isInteger(playerCount) || playerCount < 0) {
    throw createCellError(record, column, 'It should be a whole number.');
  }
  return Math.min(playerCount, MAX_PLAYER_COUNT) || null;
}

function parseGame(record) {
  const minPlayers = parsePlayerCount(record, 'minplayers');
  const maxPlayers = parsePlayerCount(record, 'maxplayers');
  return {
    name: parseName(record),
    minPlayers,
    maxPlayers: maxPlayers < minPlayers ? null : maxPlayers,
    isExpansion: record.row.itemtype?.trim().toLowerCase() === 'expansion',
  };
}

/** Reads a BoardGameGeek collection export from the buffer `data`. `rowCount` includes the games not owned. */
export function parseBggExport(data) {
  const records = parseRecords(data);
  if (records.length === 0) {
    throw createFileError('This file lists no games.');
  }
  if (records.length > MAX_ROW_COUNT) {
    throw createFileError(`Choose a file of up to ${MAX_ROW_COUNT.toLocaleString('en-GB')} rows.`);
  }
  return { rowCount: records.length, ownedGames: records.filter(parseIsOwned).map(parseGame) };
}
