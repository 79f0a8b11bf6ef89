"""What a client does to GTT orders and alerts. The funds lock orders it against their firing."""

import uuid
from dataclasses import asdict

from sqlalchemy import func, select

from sauda.domain.standing_instructions import (
    InstructionKind,
    InstructionTerms,
    compute_expiry_date,
    find_instruction_errors,
)
from sauda.errors import ApiError, InvalidFieldsError, NotFoundError
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.models.price_trigger import TriggerKind
from sauda.models.standing_instruction import InstructionStatus, StandingInstruction
from sauda.services.orders.account import REFRESH, Account, lock_account
from sauda.services.orders.allocation import get_closable_qty
from sauda.services.orders.assessment import get_order_instrument
from sauda.services.orders.prices import get_last_price
from sauda.services.orders.refusals import DELISTED_REASON
from sauda.services.standing_instructions.ending import IS_ACTIVE, end_instruction
from sauda.services.triggers.store import TriggerLevel, arm_triggers

MAX_ACTIVE_COUNT = 200
LISTED_ENDED_COUNT = 50


def list_instructions(client_id: str) -> list[StandingInstruction]:
    query = (
        select(StandingInstruction)
        .where(StandingInstruction.client_id == client_id)
        .order_by(StandingInstruction.updated_at.desc())
    )
    active = db.session.scalars(query.where(IS_ACTIVE))
    ended = db.session.scalars(query.where(~IS_ACTIVE).limit(LISTED_ENDED_COUNT))
    return [*active, *ended]


def create_instruction(
    client_id: str, client_instruction_id: uuid.UUID, token: int, terms: InstructionTerms
) -> StandingInstruction:
    with lock_account(client_id) as account:
        keys = {"client_id": client_id, "client_instruction_id": client_instruction_id}
        instruction = db.session.scalar(select(StandingInstruction).filter_by(**keys))
        if instruction is None:
            _check_active_count(client_id)
            instrument = get_order_instrument(token)
            instruction = StandingInstruction(
                **keys, token=token, instrument=instrument, status=InstructionStatus.ACTIVE
            )
        # A retry after a lost reply may carry terms that the client has corrected since.
        if instruction.status is InstructionStatus.ACTIVE:
            _apply_terms(account, instruction, terms)
        return instruction


def modify_instruction(
    client_id: str, instruction_id: int, terms: InstructionTerms
) -> StandingInstruction:
    with lock_account(client_id) as account:
        instruction = _get_instruction(client_id, instruction_id)
        _check_is_active(instruction)
        _apply_terms(account, instruction, terms)
        return instruction


def cancel_instruction(client_id: str, instruction_id: int) -> StandingInstruction:
    with lock_account(client_id):
        instruction = _get_instruction(client_id, instruction_id)
        if instruction.status is not InstructionStatus.CANCELLED:
            _check_is_active(instruction)
            end_instruction(instruction, InstructionStatus.CANCELLED, "Cancelled by you.")
        return instruction


def _apply_terms(
    account: Account, instruction: StandingInstruction, terms: InstructionTerms
) -> None:
    _check_terms(account, instruction.instrument, terms)
    arm_instruction(account, instruction, terms)


def arm_instruction(
    account: Account, instruction: StandingInstruction, terms: InstructionTerms
) -> None:
    """Store `terms` unchecked, and watch their prices."""
    for name, value in asdict(terms).items():
        setattr(instruction, name, value)
    instruction.expires_on = compute_expiry_date(account.today, instruction.instrument.expiry)
    instruction.updated_at = account.now
    db.session.add(instruction)
    db.session.flush()

    sides = ((terms.lower_trigger, False), (terms.upper_trigger, True))
    levels = [TriggerLevel(price, is_above) for price, is_above in sides if price is not None]
    arm_triggers(
        TriggerKind.STANDING_INSTRUCTION,
        instruction.id,
        account.client_id,
        instruction.token,
        levels,
    )


def _check_terms(account: Account, instrument: Instrument, terms: InstructionTerms) -> None:
    if instrument.expiry is not None and instrument.expiry < account.today:
        raise InvalidFieldsError({"token": "This contract has expired. Choose a later expiry"})
    if instrument.is_delisted:
        raise InvalidFieldsError({"token": DELISTED_REASON})
    ltp = get_last_price(instrument.token)
    if ltp is None:
        raise InvalidFieldsError({"token": "There is no price for this instrument yet"})
    if errors := find_instruction_errors(terms, instrument.contract, ltp):
        raise InvalidFieldsError(errors)
    if terms.side is None or terms.qty is None:
        return
    if terms.kind is InstructionKind.OCO:
        product = instrument.contract.carry_product
        closable_qty = get_closable_qty(account, instrument.token, product, terms.side)
        if terms.qty > closable_qty:
            message = f"An OCO only exits: you have {closable_qty} to {terms.side.lower()}"
            raise InvalidFieldsError({"qty": message})
    elif instrument.segment not in account.client.segments_enabled:
        raise InvalidFieldsError({"token": "This segment is not active on your account"})


def _get_instruction(client_id: str, instruction_id: int) -> StandingInstruction:
    query = select(StandingInstruction).filter_by(id=instruction_id, client_id=client_id)
    instruction = db.session.scalar(query, execution_options=REFRESH)
    if instruction is None:
        raise NotFoundError("GTT or alert")
    return instruction


def _check_is_active(instruction: StandingInstruction) -> None:
    if instruction.status is not InstructionStatus.ACTIVE:
        message = f"This is no longer active. {instruction.outcome}"
        raise ApiError(409, "INSTRUCTION_ENDED", message)


def _check_active_count(client_id: str) -> None:
    query = select(func.count()).where(StandingInstruction.client_id == client_id, IS_ACTIVE)
    if db.session.scalars(query).one() >= MAX_ACTIVE_COUNT:
        message = f"You can have {MAX_ACTIVE_COUNT} GTT orders and alerts. Cancel one to add this."
        raise ApiError(422, "TOO_MANY_INSTRUCTIONS", message)
