import csv

import pytest

from roundcall.core.downloads import send_csv


def download_csv(app, rows):
    with app.test_request_context():
        return b"".join(send_csv(rows, "entrants.csv").response)


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_name_that_looks_like_a_formula_stays_text(app, name):
    content = download_csv(app, [[name]]).decode("utf-8-sig")

    assert list(csv.reader(content.splitlines())) == [[f"'{name}"]]


def test_negative_number_stays_a_number(app):
    assert download_csv(app, [[-3]]).decode("utf-8-sig") == "-3\r\n"


def test_file_starts_with_a_byte_order_mark(app):
    assert download_csv(app, [["美香"]]).startswith(b"\xef\xbb\xbf")
