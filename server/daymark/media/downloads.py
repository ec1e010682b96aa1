import re
from urllib.parse import quote


def format_content_disposition(file_name: str) -> str:
    """Return the header value that downloads a file under any name (RFC 6266)."""
    safe_name = re.sub(r'[\x00-\x1f\x7f/\\:*?"<>|]', "_", file_name)
    ascii_name = re.sub(r"[^A-Za-z0-9 ._-]", "_", safe_name)
    return f"attachment; filename=\"{ascii_name}\"; filename*=UTF-8''{quote(safe_name, safe='')}"
