import click

from earmark.engine.speech import normalization


@click.command("normalize-text")
def normalize_text() -> None:
    """Print the spoken form of each line of standard input."""
    with click.open_file("-", encoding="utf-8-sig", errors="replace") as lines:
        for line in lines:
            click.echo(normalization.normalize_text(line))
