import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/bunchline_dev';

/** Returns the URL of the development database, or of another database on the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (databaseName) {
    url.pathname = databaseName;
  }
  return url.href;
}

async function executeAdminStatement<Row extends pg.QueryResultRow>(
  statement: string,
): Promise<pg.QueryResult<Row>> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user}. ` +
        `Start the server, or set DATABASE_URL (default: ${DEFAULT_DATABASE_URL}).`,
      { cause: error },
    );
  }
  try {
    return await client.query<Row>(statement);
  } finally {
    await client.end();
  }
}

export async function createEmptyDatabase(databaseName: string): Promise<void> {
  await executeAdminStatement(
    `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await executeAdminStatement(
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}

export async function findDatabase(
  databaseName: string,
): Promise<{ comment: string | null } | undefined> {
  const { rows } = await executeAdminStatement<{ comment: string | null }>(
    `select shobj_description(oid, 'pg_database') as comment
     from pg_database where datname = ${pg.escapeLiteral(databaseName)}`,
  );
  return rows[0];
}

/** An empty `comment` removes it. */
export async function setDatabaseComment(databaseName: string, comment: string): Promise<void> {
  await executeAdminStatement(
    `comment on database ${pg.escapeIdentifier(databaseName)} is ${pg.escapeLiteral(comment)}`,
  );
}
