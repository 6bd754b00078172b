import {
  COMMON_SPELLINGS,
  TRANSLATED_SPELLINGS,
} from '../table/headerSpellings';
import { createCsvReader } from '../table/readCsvSource';

export const readOtherCsv = createCsvReader(
  COMMON_SPELLINGS,
  TRANSLATED_SPELLINGS,
);
