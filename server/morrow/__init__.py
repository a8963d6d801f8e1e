from morrow.api.validation import register_strict_adapter

# A route decorator picks its adapter at import time, so this precedes every route module.
register_strict_adapter()
