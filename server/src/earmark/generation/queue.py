from earmark.resources import Resources
from earmark.songs.models import Song

JOB_NAME = "generate_song"


async def enqueue_song(resources: Resources, song: Song) -> None:
    """Does nothing while the song's job is queued or running, because the job id is the song's."""
    await resources.redis.enqueue_job(
        JOB_NAME,
        str(song.id),
        _job_id=str(song.id),
        # The time sets the position, so a song that is queued again keeps its turn.
        _defer_until=song.created_at,
    )
