from apiflask import APIBlueprint, EmptySchema

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output(EmptySchema, status_code=204)
def check_health() -> str:
    """Answer without touching a backing service; the app probes reachability with it."""
    return ""
