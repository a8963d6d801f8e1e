from apiflask import APIBlueprint

from morrow.auth.guard import token_auth
from morrow.billing import schemas

blueprint = APIBlueprint("billing", __name__)


@blueprint.post("/purchases")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.PurchaseInput)
@blueprint.output(schemas.Entitlement)
def submit_purchase(json_data: schemas.PurchaseInput) -> schemas.Entitlement:
    raise NotImplementedError
