from apiflask import FileSchema

FILE_SCHEMA = FileSchema(type="string", format="binary")
