import type { PostgresCursor, PostgresPool, PostgresPoolClient, PostgresQueryResult } from "kysely";
import type pg from "pg";
import { isStaleStatementError } from "./transient-errors";

/** Bounds the memory of a PostgreSQL backend: a connection that has prepared more statements is replaced. */
export const MAX_STATEMENT_COUNT = 400;
/** A statement with more is a bulk insert, whose text differs with each row count. */
const MAX_PARAMETER_COUNT = 50;

/** The best plan for a page depends on its filter values, so a statement with a LIMIT parameter is planned each time. */
function isPreparable(text: string, parameterCount: number): boolean {
  return parameterCount > 0 && parameterCount <= MAX_PARAMETER_COUNT && !/\blimit \$/i.test(text);
}

class PreparingClient implements PostgresPoolClient {
  private readonly namesByText = new Map<string, string>();
  private hasStaleStatement = false;

  constructor(private readonly client: pg.PoolClient) {}

  query<Row>(text: string, parameters: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  query(statement: string | PostgresCursor<unknown>, parameters: readonly unknown[] = []): unknown {
    const client: PostgresPoolClient = this.client;
    return typeof statement === "string" ? this.executeStatement(statement, parameters) : client.query(statement);
  }

  release(shouldDestroy = false): void {
    this.client.release(shouldDestroy || this.hasStaleStatement || this.namesByText.size > MAX_STATEMENT_COUNT);
  }

  private async executeStatement(text: string, parameters: readonly unknown[]): Promise<pg.QueryResult> {
    if (!this.namesByText.has(text) && isPreparable(text, parameters.length)) {
      this.namesByText.set(text, `innlatch_${this.namesByText.size}`);
    }
    try {
      return await this.client.query({ name: this.namesByText.get(text), text, values: [...parameters] });
    } catch (error) {
      this.hasStaleStatement ||= isStaleStatementError(error);
      throw error;
    }
  }
}

/** Statement names belong to the connection, which several Kysely instances can share. */
const preparingClients = new WeakMap<pg.PoolClient, PreparingClient>();

/** Adapts `pool` for Kysely so that each connection parses a statement once and can reuse its plan. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const preparingClient = preparingClients.get(client) ?? new PreparingClient(client);
      preparingClients.set(client, preparingClient);
      return preparingClient;
    },
    end: () => pool.end(),
  };
}
