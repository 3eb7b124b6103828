from typing import Annotated

from apiflask.fields import UploadFile
from pydantic import BaseModel, Field

from lacet.schemas import Schema

MediaKey = Annotated[str, Field(min_length=1, max_length=100)]


class MediaUploadForm(BaseModel):
    file: UploadFile


class MediaUpload(Schema):
    key: MediaKey
