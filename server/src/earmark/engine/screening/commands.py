"""The `earmark screen-text` command."""

import json

import click

from earmark.engine.screening.screener import TextScreener


def parse_text_field(line: str, line_number: int) -> str:
    try:
        record = json.loads(line)
    except json.JSONDecodeError as error:
        raise click.ClickException(f"line {line_number} is not JSON: {error.msg}") from error
    match record:
        case {"text": str(text)}:
            return text
    raise click.ClickException(f'line {line_number} must be an object with a string "text"')


@click.command()
def screen_text() -> None:
    """Screen each JSON line {text} of standard input."""
    screener = TextScreener()
    for line_number, line in enumerate(click.open_file("-", encoding="utf-8-sig"), start=1):
        if not line.strip():
            continue
        result = screener.screen_text(parse_text_field(line, line_number))
        record = {
            "is_blocked": result.is_blocked,
            "category": result.category,
            "harm_score": round(result.harm_score, 4),
        }
        click.echo(json.dumps(record))
