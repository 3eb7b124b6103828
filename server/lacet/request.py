from flask import Request
from werkzeug.exceptions import RequestEntityTooLarge


class ApiRequest(Request):
    def on_json_loading_failed(self, e: ValueError | None) -> object:
        """Werkzeug truncates a chunked body at `max_content_length` instead of refusing it."""
        if self.content_length is None and len(self.get_data()) == self.max_content_length:
            raise RequestEntityTooLarge
        return super().on_json_loading_failed(e)
