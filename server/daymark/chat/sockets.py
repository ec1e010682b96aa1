from daymark.accounts.sockets import SocketRouter

socket_router = SocketRouter()
