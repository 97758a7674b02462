"""Fills an account with many ready songs directly in the database, without media files."""

from earmark.generation.submission import build_song
from earmark.playlists.models import Playlist, PlaylistItem
from earmark.quiz.cards import build_cards
from earmark.songs.enums import SongStatus
from earmark.songs.schemas import SongRequest
from earmark.songs.search import build_search_lyrics
from tests.support.fake_engine import build_lyric_line, build_timed_line
from tests.support.songs import build_song_request


def build_lines(line_count):
    texts = [f"Fact {index} says that mitochondria release energy" for index in range(line_count)]
    return [
        build_timed_line(build_lyric_line(text, fact_index=index), index)
        for index, text in enumerate(texts)
    ]


async def insert_library(resources, user_id, song_count, cards_per_song=1):
    lines = build_lines(cards_per_song)
    songs = [build_song(user_id, SongRequest(**build_song_request())) for _ in range(song_count)]
    for song in songs:
        song.status = SongStatus.READY
        song.search_lyrics = build_search_lyrics(line.line.text for line in lines)
    async with resources.create_session.begin() as session:
        session.add_all(songs)
        await session.flush()
        items = [PlaylistItem(song_id=song.id) for song in songs]
        session.add(Playlist(owner_id=user_id, name="Everything", items=items))
        session.add_all(card for song in songs for card in build_cards(song.id, lines))
