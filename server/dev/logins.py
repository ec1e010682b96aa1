from daymark.core.schemas import Schema

DEMO_PASSWORD = "daymark-demo"


class DemoLogin(Schema):
    email: str
    display_name: str
    description: str
    password: str = DEMO_PASSWORD


DEMO_LOGINS = [
    DemoLogin(email="mina@example.com", display_name="Mina Kim", description="Worker"),
    DemoLogin(email="dana@example.com", display_name="Dana Ortiz", description="Admin"),
    DemoLogin(email="jun@example.com", display_name="Jun Lee", description="Two workplaces"),
    DemoLogin(email="tom@example.com", display_name="Tom Novak", description="Forgot to clock out"),
    DemoLogin(email="leo@example.com", display_name="Leo Marsh", description="Former member"),
]
