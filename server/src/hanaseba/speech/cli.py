"""The `hanaseba speech` commands."""

import json
import sys
import time
from pathlib import Path
from typing import Annotated

import typer
from tqdm import tqdm

from hanaseba.speech.acoustic_model import AcousticModelError
from hanaseba.speech.analyser import SpeechAnalyser
from hanaseba.speech.audio import decode_audio
from hanaseba.speech.manifest import ManifestError, ManifestRow, read_manifest

app = typer.Typer(help="Analyse recordings without a database.", no_args_is_help=True)


@app.command("analyse")
def analyse_manifest(
    manifest_path: Annotated[
        Path, typer.Argument(metavar="MANIFEST.tsv", exists=True, dir_okay=False)
    ],
    model_path: Annotated[
        Path,
        typer.Option(
            envvar="HANASEBA_ACOUSTIC_MODEL_PATH",
            exists=True,
            dir_okay=False,
            help="The acoustic model, phoneme_transition_model.onnx.",
        ),
    ],
) -> None:
    """Print one JSON line for each row of a tab-separated UTF-8 manifest.

    Columns: audio_path (relative to the manifest), target_text (empty for free speech), and
    optionally target_reading and, for a single word, accent_position.
    """
    try:
        rows = read_manifest(manifest_path)
        analyser = SpeechAnalyser(model_path)
    except (ManifestError, AcousticModelError) as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(1) from error
    for row in tqdm(rows, unit="clip", file=sys.stderr):
        result = {"audioPath": row.audio_path, **_analyse_row(analyser, row, manifest_path.parent)}
        with tqdm.external_write_mode():
            # Bytes, because JSON is UTF-8 in any locale.
            typer.echo(json.dumps(result, ensure_ascii=False).encode())


def _analyse_row(analyser: SpeechAnalyser, row: ManifestRow, directory: Path) -> dict[str, object]:
    start_time = time.perf_counter()
    try:
        targets = row.build_targets()
        with (directory / row.audio_path).open("rb") as file:
            samples = decode_audio(file)
        analysis = analyser.analyse_speech(samples, targets)
    except (OSError, ValueError) as error:
        return {"error": str(error)}
    return {
        **analysis.model_dump(
            mode="json", include={"transcript", "score", "issues", "audio_seconds"}
        ),
        "processingSeconds": round(time.perf_counter() - start_time, 4),
    }
