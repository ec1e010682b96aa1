from tests.api.matrix.rule import PUBLIC, SIGNED_IN, Rule
from tests.api.scenario import PASSWORD

RULES = [
    Rule("GET /health", PUBLIC),
    Rule("POST /auth/code/request", PUBLIC, {"email": "new@example.com"}),
    Rule("POST /auth/code/verify", PUBLIC, {"email": "code@example.com", "code": "{oneTimeCode}"}),
    Rule("POST /auth/signin", PUBLIC, {"email": "password@example.com", "password": PASSWORD}),
    Rule("POST /auth/signout", SIGNED_IN),
    Rule("POST /auth/signout-everywhere", SIGNED_IN),
    Rule("POST /devices", SIGNED_IN, {"token": "device-token", "platform": "ios"}),
    Rule("GET /me", SIGNED_IN),
    Rule("PATCH /me", SIGNED_IN, {"displayName": "Sam Reed"}),
    Rule("PUT /me/password", SIGNED_IN, {"password": PASSWORD, "currentPassword": PASSWORD}),
]
