import subprocess
import zipfile

import pytest

from dev.settings import SERVER_DIRECTORY
from tests_cluster.helpers.programs import find_program


@pytest.fixture(scope="module")
def wheel_paths(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("wheel")
    command = [find_program("poetry"), "build", "--format=wheel", f"--output={output_directory}"]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)
    [wheel_path] = output_directory.glob("*.whl")
    with zipfile.ZipFile(wheel_path) as wheel:
        return {path for path in wheel.namelist() if ".dist-info/" not in path}


def test_wheel_holds_the_whole_package_and_nothing_else(wheel_paths):
    """The package includes fonts, locales, templates and migrations, which are data files."""
    package_paths = {
        path.relative_to(SERVER_DIRECTORY).as_posix()
        for path in (SERVER_DIRECTORY / "daymark").rglob("[!.]*")
        if path.is_file() and "__pycache__" not in path.parts
    }

    assert wheel_paths == package_paths
