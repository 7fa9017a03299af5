import path from "node:path";

const API_PORT = process.env.E2E_API_PORT ?? "8100";
export const WEB_PORT = process.env.E2E_WEB_PORT ?? "8181";
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const SERVER_DIRECTORY = path.resolve("server");

/** The name of the database, the Redis prefix and the data directory of this API port. */
const instanceName = `hanaseba_e2e_${API_PORT}`;
const databaseUrl = new URL(process.env.HANASEBA_DATABASE_URL ?? "mysql://root@127.0.0.1:3306");
databaseUrl.pathname = instanceName;

export const SERVER_ENVIRONMENT = {
  HANASEBA_PORT: API_PORT,
  HANASEBA_HOST: "127.0.0.1",
  HANASEBA_DATABASE_URL: databaseUrl.href,
  HANASEBA_REDIS_PREFIX: instanceName,
  HANASEBA_DATA_DIRECTORY: path.resolve("artifacts", instanceName),
  // The common words import in a fifth of the time.
  HANASEBA_DICTIONARY_COMMON_ONLY: "true",
  // Every test signs up, all from one address.
  HANASEBA_SIGNUP_CLIENT_RATE: "100000/hour",
};
