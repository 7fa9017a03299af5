"""Development entry: `python -m dev`. Production imports nothing from here."""
