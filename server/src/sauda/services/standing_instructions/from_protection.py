"""Keeps a CNC buy's stop-loss and target in force once its shares are a holding."""

import uuid

from sauda.domain.enums import Side
from sauda.domain.standing_instructions import InstructionKind, InstructionTerms
from sauda.models.notification import NotificationKind
from sauda.models.position import Position
from sauda.models.standing_instruction import InstructionStatus, StandingInstruction
from sauda.services.notifications import notify_client
from sauda.services.orders.account import Account
from sauda.services.standing_instructions.editing import arm_instruction


def create_gtt_from_protection(account: Account, position: Position) -> None:
    instruction = StandingInstruction(
        client_id=account.client_id,
        client_instruction_id=uuid.uuid4(),
        token=position.token,
        instrument=position.instrument,
        status=InstructionStatus.ACTIVE,
    )
    # An OCO even with one level, because only that kind shrinks with the holding.
    terms = InstructionTerms(
        InstructionKind.OCO, position.stop_price, position.target_price, Side.SELL, position.net_qty
    )
    arm_instruction(account, instruction, terms)

    trailing_note = " The stop-loss no longer trails." if position.trail_step else ""
    notify_client(
        account.client_id,
        NotificationKind.GTT,
        position.token,
        f"Now a GTT: {position.instrument.display_name}",
        f"Your {position.net_qty} shares moved to Holdings. Their protection continues as a GTT"
        f" at the same prices.{trailing_note}",
    )
