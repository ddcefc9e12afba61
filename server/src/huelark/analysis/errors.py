from huelark.errors import ApiError


class NoFaceError(ApiError):
    status_code = 422
    code = "no_face"
    message = "The photo shows no face that is large and clear enough to measure."


class MultipleFacesError(ApiError):
    status_code = 422
    code = "multi_face"
    message = "The photo shows more than one face."


class InvalidPhotoError(ApiError):
    status_code = 422
    code = "invalid_image"
    message = "The photo is not a complete image in a supported format."


class PhotoTooLargeError(ApiError):
    status_code = 413
    code = "image_too_large"
    message = "The photo's pixel count exceeds the limit."


class AnalysisUnavailableError(ApiError):
    status_code = 503
    code = "analysis_unavailable"
    message = "The analysis workers are overloaded or restarting."
