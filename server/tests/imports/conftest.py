import pytest
from sqlalchemy import select

from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.services.imports.importers import import_file


@pytest.fixture
def import_text(app_context, tmp_path):
    def import_text(kind, text):
        path = tmp_path / "file.csv"
        path.write_bytes(text if isinstance(text, bytes) else text.encode())
        result = import_file(kind, path)
        db.session.expire_all()
        return result

    return import_text


@pytest.fixture
def find_instrument(app_context):
    return lambda **fields: db.session.scalars(select(Instrument).filter_by(**fields)).one()
