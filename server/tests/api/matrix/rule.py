"""A row of the access matrix: one valid request, and the status that each caller gets."""

import json
import re
from dataclasses import dataclass
from typing import NamedTuple
from urllib.parse import parse_qsl

PLACEHOLDER = re.compile(r"\{(\w+)\}")
IDEMPOTENCY_KEY = "3f2b8c1e-5d4a-4b6f-9a7c-0e1d2c3b4a59"
# Stands for any 2xx status.
OK = 200


class Statuses(NamedTuple):
    """The owner is the active worker whose objects the requests name."""

    anonymous: int
    other_admin: int
    colleague: int
    former_member: int
    former_admin: int
    owner: int
    admin: int


# fmt: off
#                                 anony- other  col-   former former
#                                 mous   admin  league member admin  owner  admin
PUBLIC =                 Statuses(OK,    OK,    OK,    OK,    OK,    OK,    OK)
SIGNED_IN =              Statuses(401,   OK,    OK,    OK,    OK,    OK,    OK)
ALL_BUT_FORMER =         Statuses(401,   OK,    OK,    403,   403,   OK,    OK)

# The request names the workplace, or an object that all of its members can see.
ALL_MEMBERS =            Statuses(401,   404,   OK,    OK,    OK,    OK,    OK)
ACTIVE_MEMBERS =         Statuses(401,   404,   OK,    403,   403,   OK,    OK)
ADMINS =                 Statuses(401,   404,   403,   403,   403,   403,   OK)

# The request names a private object, which is a 404 to those who cannot see it.
OWNER_AND_ADMINS =       Statuses(401,   404,   404,   404,   404,   OK,    OK)
ADMINS_ACT_OWNER_SEES =  Statuses(401,   404,   404,   404,   404,   403,   OK)
OWNER_ACTS_ADMINS_SEE =  Statuses(401,   404,   404,   404,   404,   OK,    403)
HIDDEN_FROM_WORKERS =    Statuses(401,   404,   404,   404,   404,   404,   OK)
OWNER_ONLY =             Statuses(401,   404,   404,   404,   404,   OK,    404)
FORMER_AND_ADMINS =      Statuses(401,   404,   404,   OK,    404,   404,   OK)

# The request names a thread or its content. The direct thread is the owner's and the colleague's.
CHANNEL_MEMBERS =        Statuses(401,   404,   OK,    404,   404,   OK,    OK)
DIRECT_MEMBERS =         Statuses(401,   404,   OK,    404,   404,   OK,    404)
# fmt: on


def fill_placeholders(template, values):
    """Replace each `{name}` in the strings of the JSON value `template`."""
    return json.loads(PLACEHOLDER.sub(lambda match: values[match[1]], json.dumps(template)))


def format_route(method, path):
    """Leave out the parameter names, which differ between a rule and the OpenAPI document."""
    return f"{method.upper()} {PLACEHOLDER.sub('{}', path)}"


@dataclass(frozen=True)
class Rule:
    """`request_line` and `body` may contain `{name}` for a value of the scenario."""

    request_line: str
    statuses: Statuses
    body: dict | None = None
    files: dict | None = None

    def __str__(self):
        return self.request_line

    @property
    def method(self):
        return self.request_line.split()[0]

    @property
    def path(self):
        return self.request_line.split()[1].partition("?")[0]

    @property
    def query(self):
        return dict(parse_qsl(self.request_line.partition("?")[2]))

    @property
    def route(self):
        return format_route(self.method, self.path)

    @property
    def permitted_role(self):
        return "admin" if self.statuses.admin == OK else "owner"

    def build_request(self, values):
        """Return the keyword arguments of `httpx.AsyncClient.request`."""
        request = {"method": self.method, "url": self.path, "params": self.query, "json": self.body}
        return fill_placeholders(request, values) | {"files": self.files}

    def get_operation(self, api_schema):
        paths = api_schema.raw_schema["paths"]
        [path] = [path for path in paths if format_route(self.method, path) == self.route]
        return api_schema[path][self.method]
