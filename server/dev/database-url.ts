/** The role and database that the README creates. */
const DEFAULT_DATABASE_URL = 'postgres://foyer:foyer@127.0.0.1:5432/foyer';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
