from tests.rendering.conftest import api, model, pro_api, pro_user, user

__all__ = ["api", "model", "pro_api", "pro_user", "user"]
