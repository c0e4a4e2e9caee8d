import type { SqlJsStatic } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

export function loadSqlJs(): Promise<SqlJsStatic> {
  return initSqlJs();
}
