import sql from 'sql-template-tag';

export async function checkHealth({ database }) {
  await database.execute(sql`SELECT 1`);
  return { status: 'ok' };
}
