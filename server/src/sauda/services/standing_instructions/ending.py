"""Ends GTT orders and alerts, and tells the client when the server did it."""

from collections.abc import Collection
from datetime import date

from sqlalchemy import ColumnElement, select

from sauda.domain.standing_instructions import InstructionKind
from sauda.models.base import db
from sauda.models.notification import NotificationKind
from sauda.models.price_trigger import TriggerKind
from sauda.models.standing_instruction import InstructionStatus, StandingInstruction
from sauda.services.context import get_now
from sauda.services.jobs.client_batch import run_for_clients
from sauda.services.notifications import notify_client
from sauda.services.orders.account import REFRESH, lock_account
from sauda.services.triggers.store import disarm_triggers

IS_ACTIVE = StandingInstruction.status == InstructionStatus.ACTIVE
EXPIRY_OUTCOME = "It expired before the price reached its trigger."


def end_instruction(
    instruction: StandingInstruction, status: InstructionStatus, outcome: str
) -> None:
    instruction.status, instruction.outcome = status, outcome
    instruction.updated_at = get_now()
    disarm_triggers(TriggerKind.STANDING_INSTRUCTION, instruction.id)


def end_and_notify(
    instruction: StandingInstruction, status: InstructionStatus, outcome: str
) -> None:
    end_instruction(instruction, status, outcome)
    is_alert = instruction.kind is InstructionKind.ALERT
    notify_client(
        instruction.client_id,
        NotificationKind.ALERT if is_alert else NotificationKind.GTT,
        instruction.token,
        f"{'Alert' if is_alert else 'GTT'} {status}: {instruction.instrument.display_name}",
        outcome,
        instruction.order,
    )


def expire_instructions(today: date) -> None:
    _end_all(StandingInstruction.expires_on < today, InstructionStatus.EXPIRED, EXPIRY_OUTCOME)


def cancel_instructions_on(tokens: Collection[int], reason: str) -> None:
    _end_all(StandingInstruction.token.in_(tokens), InstructionStatus.CANCELLED, reason)


def _end_all(condition: ColumnElement[bool], status: InstructionStatus, outcome: str) -> None:
    def end_client_instructions(client_id: str) -> None:
        with lock_account(client_id):
            query = select(StandingInstruction).filter_by(client_id=client_id)
            query = query.where(IS_ACTIVE, condition)
            for instruction in db.session.scalars(query, execution_options=REFRESH).all():
                end_and_notify(instruction, status, outcome)

    client_ids = select(StandingInstruction.client_id).where(IS_ACTIVE, condition)
    run_for_clients(client_ids, end_client_instructions)
