import { COMMON_SPELLINGS } from '../table/headerSpellings';
import { createCsvReader } from '../table/readCsvSource';

/** These spellings have not been checked against a real KeyKeeper export. */
export const readKeyKeeperCsv = createCsvReader(COMMON_SPELLINGS);
