"""The import command and the upload routes."""

import io

import pytest

from tests.support.nse_files import SHARE_ROW, build_csv

BAD_FILE = build_csv(SHARE_ROW, {"ClsPric": "abc"})


@pytest.fixture
def upload(server, config):
    def upload(kind, text, api_key=config.back_office_api_key):
        return server.send_request(
            "POST",
            f"/back-office/imports/{kind}",
            headers={"X-Api-Key": api_key},
            data={"file": (io.BytesIO(text.encode()), "../file.csv")},
        )

    return upload


@pytest.fixture
def run_command(server, tmp_path):
    def run_command(text):
        path = tmp_path / "cash.csv"
        path.write_text(text)
        return server.app.test_cli_runner().invoke(args=["import", "cash-bhavcopy", str(path)])

    return run_command


def test_command_prints_the_counts(run_command):
    assert "Imported cash-bhavcopy: 1 rows, 0 skipped." in run_command(build_csv(SHARE_ROW)).output


def test_command_fails_with_each_bad_row(run_command):
    result = run_command(BAD_FILE)

    assert result.exit_code == 1
    assert "line 2, column ClsPric: Must be a number" in result.output


def test_upload_is_imported(back_office, upload):
    job_id = upload("cash-bhavcopy", build_csv(SHARE_ROW)).json["id"]

    job = back_office.get(f"/back-office/import-jobs/{job_id}").json

    assert (job["status"], job["rowCount"]) == ("succeeded", 1)


def test_upload_is_stored_under_its_job_id(config, upload):
    job_id = upload("cash-bhavcopy", BAD_FILE).json["id"]

    assert (config.storage_directory / "imports" / job_id).read_text() == BAD_FILE


def test_failed_upload_lists_each_bad_row(upload):
    job = upload("cash-bhavcopy", BAD_FILE).json

    assert job["status"] == "failed"
    assert [(error["line"], error["column"]) for error in job["rowErrors"]] == [(2, "ClsPric")]


def test_upload_may_exceed_the_client_routes_body_limit(upload):
    rows = [{"TckrSymb": f"S{index}"} for index in range(1000)]

    assert upload("cash-bhavcopy", build_csv(SHARE_ROW, *rows)).json["rowCount"] == 1000


@pytest.mark.parametrize("api_key", ["", "wrong-key", "clé"])
def test_upload_needs_the_api_key(upload, api_key):
    assert upload("cash-bhavcopy", BAD_FILE, api_key).status_code == 401


def test_unknown_kind_is_refused(upload):
    assert upload("recipes", BAD_FILE).status_code == 404
