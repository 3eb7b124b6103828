from pathlib import Path

import fontpkg

FONT_PATHS: dict[str, Path] = {
    "barlow-500": fontpkg.path("Barlow", 500),
    "barlow-600": fontpkg.path("Barlow", 600),
    "barlow-condensed-700": fontpkg.path("Barlow Condensed", 700),
}
