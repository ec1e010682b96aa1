"""A ZIP file's table of contents, and the writer that turns it into a temporary file."""

import asyncio
import csv
import json
import re
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import ExitStack
from dataclasses import dataclass, field
from functools import partial
from io import StringIO
from tempfile import TemporaryFile
from typing import IO, Self
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from pydantic_core import to_json, to_jsonable_python
from sqlalchemy import ARRAY, Uuid, any_, literal, select

from daymark.core.context import Context
from daymark.core.schemas import Schema
from daymark.media.models import MediaFile
from daymark.media.service import read_file
from daymark.payroll.exports.csv_file import escape_formula

ZIP_CONTENT_TYPE = "application/zip"
CHUNK_BYTES = 256 * 1024
EXTENSION_BY_CONTENT_TYPE = {"image/jpeg": "jpg", "image/png": "png", "application/pdf": "pdf"}

Row = Schema | Mapping[str, object]


def format_path_segment(name: str) -> str:
    """Replace what a file system forbids or reads as a path, such as `/` and `..`."""
    return re.sub(r'[\x00-\x1f\x7f/\\:*?"<>|.]', "_", name)


def render_table(columns: Sequence[str], rows: Sequence[Row]) -> bytes:
    """Return CSV as UTF-8 with a BOM, without which Excel assumes a legacy encoding."""
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(columns)
    for row in to_jsonable_python(rows):
        cells = (row[column] for column in columns)
        writer.writerow(
            format_values(cell) if isinstance(cell, dict) else escape_formula(cell)
            for cell in cells
        )
    return output.getvalue().encode("utf-8-sig")


def format_values(values: dict[str, object]) -> str:
    return json.dumps(values, ensure_ascii=False) if values else ""


@dataclass(frozen=True)
class Archive:
    """Nothing is rendered or read from storage until write_zip."""

    prefix: str = ""
    renderer_by_path: dict[str, Callable[[], bytes]] = field(default_factory=dict)
    # The paths lack an extension, which follows from the file's content type.
    media_path_by_key: dict[UUID, str] = field(default_factory=dict)

    def get_directory(self, name: str) -> Self:
        """Return a view that adds entries to this archive under the directory `name`."""
        prefix = f"{self.prefix}{format_path_segment(name)}/"
        return type(self)(prefix, self.renderer_by_path, self.media_path_by_key)

    def add_readme(self, *sections: str) -> None:
        self.renderer_by_path[f"{self.prefix}README.txt"] = "\n".join(sections).encode

    def add_json(self, name: str, value: object) -> None:
        self.renderer_by_path[f"{self.prefix}{name}.json"] = partial(to_json, value, indent=2)

    def add_table(self, name: str, columns: Sequence[str], rows: Sequence[Row]) -> None:
        self.renderer_by_path[f"{self.prefix}{name}.csv"] = partial(render_table, columns, rows)

    def add_media(self, name: str, key: UUID) -> None:
        self.media_path_by_key[key] = f"{self.prefix}{format_path_segment(name)}"


def write_rendered_entries(zip_file: ZipFile, archive: Archive) -> None:
    for path, render in archive.renderer_by_path.items():
        zip_file.writestr(path, render(), ZIP_DEFLATED)


async def write_zip(context: Context, archive: Archive) -> IO[bytes]:
    """Return an unnamed temporary file, which closing deletes. Commits the transaction.

    One media file at a time is in memory. Images and PDFs are not compressed a second time.
    """
    keys = literal(list(archive.media_path_by_key), ARRAY(Uuid))
    media_files = list(
        await context.session.scalars(select(MediaFile).where(MediaFile.key == any_(keys)))
    )
    # Releases the database connection while the file is written.
    await context.commit()
    with ExitStack() as cleanup:
        output = cleanup.enter_context(TemporaryFile())
        with ZipFile(output, "w") as zip_file:
            await asyncio.to_thread(write_rendered_entries, zip_file, archive)
            for media_file in media_files:
                extension = EXTENSION_BY_CONTENT_TYPE[media_file.content_type]
                path = f"{archive.media_path_by_key[media_file.key]}.{extension}"
                content = await read_file(context, media_file)
                await asyncio.to_thread(zip_file.writestr, path, content, ZIP_STORED)
        output.seek(0)
        cleanup.pop_all()
    return output


def stream_file(file: IO[bytes]) -> Iterator[bytes]:
    """Yield the content of `file`, then close it."""
    with file:
        while chunk := file.read(CHUNK_BYTES):
            yield chunk
