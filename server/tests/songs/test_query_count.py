from sqlalchemy import event

from tests.support.library import insert_library

LIST_PATHS = ["/songs", "/songs?query=energy", "/playlists", "/quiz/cards", "/me"]


async def count_queries(resources, client, path):
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    listener = (resources.database_engine.sync_engine, "before_cursor_execute", record_statement)
    event.listen(*listener)
    try:
        (await client.get(path)).raise_for_status()
    finally:
        event.remove(*listener)
    return len(statements)


async def count_queries_by_path(resources, client, song_count):
    await insert_library(resources, client.user_id, song_count)
    return {path: await count_queries(resources, client, path) for path in LIST_PATHS}


async def test_query_count_is_equal_for_10_and_1000_songs(sign_in, resources):
    small_counts = await count_queries_by_path(resources, await sign_in(), 10)
    large_counts = await count_queries_by_path(resources, await sign_in(), 1000)

    assert large_counts == small_counts == dict.fromkeys(LIST_PATHS, 2)
