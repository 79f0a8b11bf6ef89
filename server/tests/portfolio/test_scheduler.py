from datetime import timedelta

import pytest
from sqlalchemy import select

from sauda.models.base import db
from sauda.models.client import Client
from sauda.services.jobs import scheduler
from sauda.services.jobs.client_batch import IncompleteJobError, run_for_clients
from sauda.services.jobs.schedule import JobRun
from sauda.services.jobs.scheduler import run_due_jobs
from tests.support.server import START_TIME


class FakeSchedule:
    """Replaces the real schedule with runs that record their names."""

    def __init__(self, clock):
        self.clock = clock
        self.runs = []
        self.executed_names = []

    def add_run(self, name, due_in_hours, action=lambda: None, superseded_at=None):
        def execute():
            self.executed_names.append(name)
            action()

        due_at = START_TIME + timedelta(hours=due_in_hours)
        self.runs.append(JobRun(name, due_at, execute, superseded_at))

    def list_runs(self, start, end):
        return [run for run in self.runs if start <= run.due_at <= end]

    def run_after(self, hours):
        self.clock.set_now(START_TIME + timedelta(hours=hours))
        run_due_jobs()


@pytest.fixture
def schedule(server, app_context, monkeypatch):
    schedule = FakeSchedule(server.stand_ins.clock)
    monkeypatch.setattr(scheduler, "list_job_runs", schedule.list_runs)
    run_due_jobs()
    return schedule


def raise_error():
    raise RuntimeError("job failure")


def test_run_waits_for_its_due_time(schedule):
    schedule.add_run("later", 2)

    schedule.run_after(hours=1)

    assert schedule.executed_names == []


def test_run_executes_once(schedule):
    schedule.add_run("once", 1)

    schedule.run_after(hours=2)
    schedule.run_after(hours=3)

    assert schedule.executed_names == ["once"]


def test_missed_runs_execute_in_order_after_downtime(schedule):
    for name, due_in_hours in [("first", 1), ("second", 1), ("third", 30)]:
        schedule.add_run(name, due_in_hours)

    schedule.run_after(hours=72)

    assert schedule.executed_names == ["first", "second", "third"]


def test_catch_up_skips_a_run_that_a_later_one_replaces(schedule):
    schedule.add_run("replaced", 1, superseded_at=START_TIME + timedelta(hours=2))
    schedule.add_run("latest", 2, superseded_at=START_TIME + timedelta(hours=4))

    schedule.run_after(hours=3)

    assert schedule.executed_names == ["latest"]


def test_failed_run_does_not_hold_up_later_runs(schedule):
    schedule.add_run("failing", 1, raise_error)
    schedule.add_run("next", 2)

    schedule.run_after(hours=3)

    assert schedule.executed_names == ["failing", "next"]


def test_failed_run_is_retried_until_it_succeeds(schedule):
    actions = iter([raise_error, raise_error, lambda: None])
    schedule.add_run("unstable", 1, lambda: next(actions)())

    for hours in range(2, 7):
        schedule.run_after(hours)

    assert schedule.executed_names == ["unstable"] * 3


def test_concurrent_call_executes_nothing(schedule):
    schedule.add_run("reentrant", 1, run_due_jobs)

    schedule.run_after(hours=2)

    assert schedule.executed_names == ["reentrant"]


def test_failure_for_one_client_rolls_back_only_that_client(server, app_context):
    client_ids = sorted(server.create_client().id for _ in range(3))

    def rename_client(client_id):
        db.session.get_one(Client, client_id).name = "Renamed"
        if client_id == client_ids[1]:
            raise_error()

    with pytest.raises(IncompleteJobError, match="1 of 3"):
        run_for_clients(select(Client.id), rename_client)

    renamed_ids = db.session.scalars(select(Client.id).where(Client.name == "Renamed"))
    assert sorted(renamed_ids) == [client_ids[0], client_ids[2]]
