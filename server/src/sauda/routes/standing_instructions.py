import uuid
from typing import Any

from sauda.domain.standing_instructions import InstructionTerms
from sauda.models.standing_instruction import StandingInstruction
from sauda.routes.authentication import create_client_blueprint, get_current_client
from sauda.routes.path_parameters import ID_PARAMETER
from sauda.schemas.standing_instruction import (
    InstructionRequestSchema,
    InstructionTermsSchema,
    StandingInstructionListSchema,
    StandingInstructionSchema,
)
from sauda.services.standing_instructions import editing

INSTRUCTION_PATH = f"/standing-instructions/{ID_PARAMETER}"

blueprint = create_client_blueprint("standing_instructions")


@blueprint.get("/standing-instructions")
@blueprint.response(200, StandingInstructionListSchema)
def list_instructions() -> dict[str, Any]:
    """List the active GTT orders and price alerts, then the 50 that ended last."""
    return {"items": editing.list_instructions(get_current_client().id)}


@blueprint.post("/standing-instructions")
@blueprint.arguments(InstructionRequestSchema, as_kwargs=True)
@blueprint.response(201, StandingInstructionSchema)
def create_instruction(
    client_instruction_id: uuid.UUID, token: int, **terms: Any
) -> StandingInstruction:
    """Create a GTT order or an alert. A repeated `clientInstructionId` never creates a second."""
    return editing.create_instruction(
        get_current_client().id, client_instruction_id, token, InstructionTerms(**terms)
    )


@blueprint.put(INSTRUCTION_PATH)
@blueprint.arguments(InstructionTermsSchema)
@blueprint.response(200, StandingInstructionSchema)
def modify_instruction(terms: dict[str, Any], id: int) -> StandingInstruction:
    """Replace the terms and renew the validity. Answers 409 once it has ended."""
    return editing.modify_instruction(get_current_client().id, id, InstructionTerms(**terms))


@blueprint.delete(INSTRUCTION_PATH)
@blueprint.response(200, StandingInstructionSchema)
def cancel_instruction(id: int) -> StandingInstruction:
    """Cancel it. Answers 409 if it has ended in any other way."""
    return editing.cancel_instruction(get_current_client().id, id)
