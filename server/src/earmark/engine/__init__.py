"""The song engine: screening, lyrics, composition and production."""

# wordfreq inspects the call stack and compiles a very large pattern as it loads. That takes 0.1 s
# here, and up to 0.7 s at the end of a long chain of imports.
import wordfreq  # noqa: F401
