"""Extracts the photos of a manifest from git clones into train, validation and test directories."""

import argparse
import csv
import io
import subprocess
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from pathlib import Path

from PIL import Image, ImageOps

SHORT_SIDE_PX = 256


def get_split(blob_id: str) -> str:
    """Assigns 10% of the photos to test and 5% to validation, by content hash."""
    percentile = int(blob_id, 16) % 100
    if percentile < 10:
        return "test"
    return "validation" if percentile < 15 else "train"


def extract_photo(clones_directory: Path, output_directory: Path, row: dict[str, str]) -> None:
    blob_id = row["blob_id"]
    clone_directory = clones_directory / row["repository"]
    blob = subprocess.check_output(["git", "-C", clone_directory, "cat-file", "blob", blob_id])
    photo = ImageOps.exif_transpose(Image.open(io.BytesIO(blob))).convert("RGB")
    output_path = output_directory / get_split(blob_id) / row["label"] / f"{blob_id}.jpg"
    output_path.parent.mkdir(parents=True, exist_ok=True)
    ImageOps.cover(photo, (SHORT_SIDE_PX, SHORT_SIDE_PX)).save(output_path, quality=95)


def extract_photos() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("manifest", type=Path, help="TSV with label, repository and blob_id")
    parser.add_argument("clones_directory", type=Path, help="contains one OWNER/NAME per clone")
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()

    extract_row = partial(extract_photo, arguments.clones_directory, arguments.output_directory)
    with arguments.manifest.open() as manifest, ThreadPoolExecutor() as executor:
        results = list(executor.map(extract_row, csv.DictReader(manifest, delimiter="\t")))
    print(f"Extracted {len(results)} photos")


if __name__ == "__main__":
    extract_photos()
