from tests.helpers.workplaces import deactivate_member, promote_member, set_rate


async def test_deactivation_closes_the_socket(admin_client, worker_client, connect_socket):
    socket = await connect_socket(worker_client)

    await deactivate_member(admin_client, worker_client)

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_role_change_closes_the_socket(admin_client, worker_client, connect_socket):
    socket = await connect_socket(worker_client)

    await promote_member(admin_client, worker_client)

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_join_refreshes_the_member_list(clients, admin_client, connect_socket):
    socket = await connect_socket(admin_client)

    await clients.create_worker(admin_client)

    assert "memberships" in (await socket.wait_for_event("data:changed"))["tags"]


async def test_former_member_gets_no_workplace_events(admin_client, worker_client, connect_socket):
    await deactivate_member(admin_client, worker_client)
    socket = await connect_socket(worker_client)

    await admin_client.patch("/workplaces/settings", json={"name": "Juniper"})
    # Events arrive in order, so the event of the rate change must be the first.
    await set_rate(admin_client, worker_client, 1850)

    event = await socket.wait_for_event("data:changed")
    assert event["tags"] == ["me", "memberships", "attendance", "payroll"]
