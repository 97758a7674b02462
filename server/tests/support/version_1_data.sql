-- Rows as release 1.0 stores them. Never edit this file: later migrations must carry it forward.
INSERT INTO users (id, email, display_name, birth_year, timezone, tier, is_tier_renewing, created_at)
VALUES (gen_random_uuid(), 'student@example.com', 'Student', 2000, 'Europe/London', 'free', false, now());

INSERT INTO usage_days (user_id, local_date, generations_used, resets_at)
SELECT id, current_date, 1, now() + interval '1 hour' FROM users;

INSERT INTO songs (id, owner_id, title, subject, level, genre, length_option, seed, status, duration_ms,
                   fact_count, covered_fact_count, search_title, search_lyrics, created_at, updated_at)
SELECT 'ab000000-0000-4000-8000-000000000001', id, 'Cells', 'Biology', 'gcse', 'indie_pop', 'short', 7,
       'ready', 2000, 2, 1, 'cells', 'cells respire', now(), now() FROM users;

INSERT INTO notes_inputs (id, song_id, text, character_count, remaining_text, created_at, purge_after)
SELECT gen_random_uuid(), id, E'Cells respire\nXylem carries water', 33,
       '- Xylem carries water', now(), now() + interval '1 day' FROM songs;

INSERT INTO lyric_lines (song_id, index, text, start_ms, end_ms, section, section_index, words, source_spans)
SELECT id, 0, 'Cells respire', 0, 2000, 'verse', 0,
       '[{"text": "Cells", "start_ms": 0, "end_ms": 900, "is_key_term": false},
         {"text": "respire", "start_ms": 900, "end_ms": 2000, "is_key_term": true}]',
       '[[0, 13]]' FROM songs;

INSERT INTO playlists (id, owner_id, name, subject, created_at)
SELECT gen_random_uuid(), id, 'Biology', 'Biology', now() FROM users;

INSERT INTO playlist_items (playlist_id, song_id, position)
SELECT playlists.id, songs.id, 0 FROM playlists, songs;

INSERT INTO share_links (token, song_id, created_by, is_revoked, created_at)
SELECT 'abc123', id, owner_id, false, now() FROM songs;

INSERT INTO quiz_cards (id, song_id, line_index, words, start_ms, end_ms, is_removed)
SELECT gen_random_uuid(), id, 0,
       '[{"text": "Cells", "isKeyTerm": false}, {"text": "respire", "isKeyTerm": true}]',
       0, 2000, false FROM songs;

INSERT INTO quiz_reviews (user_id, id, card_id, rating, reviewed_at)
SELECT users.id, 'review-1', quiz_cards.id, 'good', now() FROM users, quiz_cards;
