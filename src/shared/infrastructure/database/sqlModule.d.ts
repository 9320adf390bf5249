// babel-plugin-inline-import replaces the import of a .sql file with its text.
declare module '*.sql' {
  const sql: string;
  export default sql;
}
