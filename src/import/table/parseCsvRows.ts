import Papa from 'papaparse';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../../domain/transferLimits';
import { yieldToEventLoop, type Task } from '../../services/task';
import { assertWithinLimit, ImportError } from '../ImportError';
import type { TableRow } from '../importSource';
import type { HeaderRow } from './findHeader';

const CHUNK_LENGTH = 1_000_000;

type CleanCell = (cell: string) => string;

/** Mutates `cells`: on Hermes, `map` takes several times as long. */
function cleanCells(cells: string[], cleanCell: CleanCell): void {
  let index = 0;
  for (const cell of cells) {
    if (cell) {
      cells[index] = cleanCell(cell);
    }
    index += 1;
  }
}

/**
 * Returns the header row and the rows below it that are not empty. `text` must
 * have LF line ends.
 */
export function parseCsvRows(
  text: string,
  header: HeaderRow,
  cleanCell: CleanCell,
  task: Task,
): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  let rowNumber = 0;

  function addRows({ data, errors }: Papa.ParseResult<string[]>) {
    // An error past the end of `data` is in a row that the next chunk completes.
    const errorIndex = errors
      .map(error => error.row ?? 0)
      .find(index => index < data.length);
    if (errorIndex !== undefined) {
      const errorRowNumber = rowNumber + errorIndex + 1;
      throw new ImportError(
        'malformedQuotes',
        `Row ${errorRowNumber} has an unbalanced quote`,
        { rowNumber: errorRowNumber },
      );
    }

    for (const cells of data) {
      rowNumber += 1;
      assertWithinLimit('tooManyColumns', cells.length, MAX_COLUMN_COUNT);
      cleanCells(cells, cleanCell);
      if (rowNumber >= header.rowNumber && cells.some(Boolean)) {
        rows.push({ rowNumber, cells });
      }
    }
    assertWithinLimit('tooManyRows', rows.length - 1, MAX_ROW_COUNT);
  }

  return new Promise((resolve, reject) => {
    async function processChunk(
      result: Papa.ParseResult<string[]>,
      parser: Papa.Parser,
    ) {
      parser.pause();
      addRows(result);
      await yieldToEventLoop(task, result.meta.cursor / text.length);
      parser.resume();
    }

    // Papa accepts a space after a closing quote only if a line end follows.
    Papa.parse<string[]>(`${text}\n`, {
      delimiter: header.delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (result: Papa.ParseResult<string[]>, parser: Papa.Parser) =>
        void processChunk(result, parser).catch(reject),
      complete: () => resolve(rows),
    });
  });
}
