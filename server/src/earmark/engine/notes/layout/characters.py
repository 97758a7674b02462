"""One spelling for the characters that editors and keyboards write in several ways."""

import unicodedata

import regex

from earmark.engine.notes.layout.source_text import SourceText

TICK, CROSS = "✓", "✗"

COMPATIBILITY_PATTERN = regex.compile(
    r"\p{L}\p{Mn}{1,4}|[\ufb00-\ufb06\uff01-\uff5e\u2103\u2126\U0001d400-\U0001d7ff]"
)
CHARACTER_REPLACEMENTS = tuple(
    (regex.compile(pattern), replacement)
    for pattern, replacement in (
        (r"\r\n?|[\v\f\x85\u2028\u2029]", "\n"),
        (r"\xad(?=\n)|[\u2010\u2011➖]", "-"),
        (r"\ufe0f?\u20e3", "."),  # A keycap digit numbers a list item.
        (r"(?V1)[[\p{Cf}\p{Cc}\p{Cs}\p{Variation_Selector}\p{Emoji_Modifier}]--[\n\t]]", ""),
        (r"(?V1)[\p{Zs}--[ ]]", " "),
        (r"(?<=\p{L})[’ʼ´](?=\p{L})", "'"),
        (r"[➡➔➜➝➞⟶⇨⮕🡪🡒\uf0e0\uf0e8\uf0ae]", "→"),
        (r"(?m)(?<=\A\s{0,4}|^#{1,6} )[📈📉] (?=[\w ]{1,30}$)", ""),  # It decorates a title.
        (r"[⬆📈🔼]", "↑"),
        (r"[⬇📉🔽]", "↓"),
        (r"[✅✔☑]", TICK),
        (r"[❌❎✘🚫⛔]", CROSS),
        (r"[✖✕⋅]", "×"),
        (r"➕", "+"),
        (r"➗", "÷"),
        (r"🟰", "="),
        (r"∆", "Δ"),
    )
)


def normalize_characters(source: SourceText) -> SourceText:
    for pattern, replacement in CHARACTER_REPLACEMENTS:
        source = source.replace_matches(pattern, replacement)
    # NFKC on the whole text would flatten superscripts and subscripts.
    return source.replace_matches(
        COMPATIBILITY_PATTERN, lambda match: unicodedata.normalize("NFKC", match[0])
    )
