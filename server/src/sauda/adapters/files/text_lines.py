"""Reads the lines of a text file that may be zipped or gzipped, within the size limits."""

import gzip
import io
import zipfile
import zlib
from collections.abc import Iterator
from pathlib import Path

from sauda.adapters.files.errors import InvalidFileError

MEBIBYTE = 1024 * 1024
MAX_FILE_BYTES = 64 * MEBIBYTE
MAX_UNPACKED_BYTES = 256 * MEBIBYTE
MAX_LINE_LENGTH = 16 * 1024

ZIP_SIGNATURE = b"PK\x03\x04"
GZIP_SIGNATURE = b"\x1f\x8b"
SAVE_AS_ADVICE = 'In Excel, save it as "CSV UTF-8".'


def read_lines(path: Path) -> Iterator[str]:
    if path.stat().st_size > MAX_FILE_BYTES:
        raise InvalidFileError(f"The file is larger than {MAX_FILE_BYTES // MEBIBYTE} MiB.")
    try:
        with _open_text(path) as text:
            character_count = 0
            while line := text.readline(MAX_LINE_LENGTH):
                if len(line) == MAX_LINE_LENGTH:
                    raise InvalidFileError(f"A line has {MAX_LINE_LENGTH} characters or more.")
                # gzip's own record of the unpacked size is unreliable, so it is counted here.
                character_count += len(line)
                _check_unpacked_size(character_count)
                yield line
    except UnicodeDecodeError as error:
        raise InvalidFileError(f"The file is not UTF-8 text. {SAVE_AS_ADVICE}") from error
    except (zipfile.BadZipFile, gzip.BadGzipFile, zlib.error, EOFError, RuntimeError) as error:
        raise InvalidFileError(f"The archive cannot be unpacked: {error}") from error


def _open_text(path: Path) -> io.TextIOWrapper:
    with path.open("rb") as file:
        signature = file.read(len(ZIP_SIGNATURE))
    if signature.startswith(GZIP_SIGNATURE):
        return gzip.open(path, "rt", encoding="utf-8-sig", newline="")
    if signature == ZIP_SIGNATURE:
        # The member keeps the file open after the archive closes.
        with zipfile.ZipFile(path) as archive:
            member = archive.open(_find_only_member(archive))
        return io.TextIOWrapper(member, encoding="utf-8-sig", newline="")
    return path.open(encoding="utf-8-sig", newline="")


def _find_only_member(archive: zipfile.ZipFile) -> zipfile.ZipInfo:
    if "[Content_Types].xml" in archive.namelist():
        raise InvalidFileError(f"The file is an Excel workbook. {SAVE_AS_ADVICE}")
    members = [
        member
        for member in archive.infolist()
        if not member.is_dir() and not member.filename.startswith("__MACOSX/")
    ]
    if len(members) != 1:
        raise InvalidFileError(f"The archive holds {len(members)} files; it must hold one.")
    _check_unpacked_size(members[0].file_size)
    return members[0]


def _check_unpacked_size(byte_count: int) -> None:
    if byte_count > MAX_UNPACKED_BYTES:
        limit = MAX_UNPACKED_BYTES // MEBIBYTE
        raise InvalidFileError(f"The archive is larger than {limit} MiB once unpacked.")
