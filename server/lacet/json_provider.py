import orjson
from flask.json.provider import JSONProvider


class OrjsonProvider(JSONProvider):
    """Unlike the standard library, orjson rejects NaN, infinity and excessive nesting."""

    def dumps(self, obj: object, **kwargs: object) -> str:
        return orjson.dumps(obj).decode()

    def loads(self, s: str | bytes, **kwargs: object) -> object:
        return orjson.loads(s)
