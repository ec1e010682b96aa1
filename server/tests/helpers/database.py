from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_queries(runtime):
    """Yield a list that collects the SQL statements executed inside the block."""
    statements = []

    def record_statement(connection, cursor, statement, *args):
        if "SAVEPOINT" not in statement:
            statements.append(statement)

    event.listen(runtime.engine.sync_engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(runtime.engine.sync_engine, "before_cursor_execute", record_statement)


async def execute_statement(runtime, statement):
    """Run an INSERT, UPDATE or DELETE, for a state that the API cannot produce directly."""
    async with runtime.open_context() as context:
        await context.session.execute(statement)


async def fetch_scalars(runtime, query):
    async with runtime.open_context() as context:
        return list(await context.session.scalars(query))
